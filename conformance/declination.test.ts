import { getDeclination } from '../src/domain/projection';
import { readReferenceTable } from './referenceData';

const rows = readReferenceTable<
  'time_utc' | 'height_km' | 'latitude_deg' | 'longitude_deg' | 'declination_deg'
>('published/noaa_wmm2025_declination.csv');

test.each(rows)(
  'the declination at $latitude_deg, $longitude_deg on $time_utc is within 0.05° of NOAA’s',
  row => {
    const coordinates = { lat: Number(row.latitude_deg), lon: Number(row.longitude_deg) };

    const declination = getDeclination(coordinates, row.time_utc, Number(row.height_km));

    expect(declination).toBeCloseTo(Number(row.declination_deg), 1);
  },
);
