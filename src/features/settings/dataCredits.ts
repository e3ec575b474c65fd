interface DataCredit {
  name: string;
  detail: string;
  url: string;
}

export const DATA_CREDIT_SECTIONS: { title: string; credits: DataCredit[] }[] = [
  {
    title: 'Weather',
    credits: [
      {
        name: 'Weather data by Open-Meteo.com',
        detail: 'Forecasts. CC BY 4.0',
        url: 'https://open-meteo.com/',
      },
      { name: 'ECMWF', detail: 'The 30-day outlook. CC BY 4.0', url: 'https://www.ecmwf.int/' },
      {
        name: 'Copernicus Climate Change Service',
        detail: 'ERA5 records behind the Seasonal Planner',
        url: 'https://climate.copernicus.eu/',
      },
      {
        name: 'US National Weather Service',
        detail: 'Weather notices. Public domain',
        url: 'https://www.weather.gov/',
      },
      {
        name: 'NOAA Space Weather Prediction Center',
        detail: 'Kp index for aurora. Public domain',
        url: 'https://www.swpc.noaa.gov/',
      },
    ],
  },
  {
    title: 'Radar',
    credits: [
      {
        name: 'NOAA / Iowa Environmental Mesonet',
        detail: 'Contiguous United States. Public domain',
        url: 'https://mesonet.agron.iastate.edu/',
      },
      {
        name: 'Weather data via LibreWXR',
        detail: 'Elsewhere, from national agencies. CC BY 4.0; Italy CC BY-SA 4.0',
        url: 'https://librewxr.net/',
      },
    ],
  },
  {
    title: 'Tides',
    credits: [
      {
        name: 'NOAA Tides and Currents',
        detail: 'United States stations. Public domain',
        url: 'https://tidesandcurrents.noaa.gov/',
      },
      {
        name: 'Canadian Hydrographic Service',
        detail: 'Canadian stations',
        url: 'https://www.tides.gc.ca/',
      },
      {
        name: '© Kartverket',
        detail: 'Norwegian stations. CC BY 4.0',
        url: 'https://www.kartverket.no/',
      },
      {
        name: 'Copernicus Marine and Météo-France',
        detail: 'Model estimates, through Open-Meteo',
        url: 'https://marine.copernicus.eu/',
      },
    ],
  },
  {
    title: 'Places and maps',
    credits: [
      { name: 'GeoNames', detail: 'Towns and cities. CC BY 4.0', url: 'https://www.geonames.org/' },
      {
        name: '© OpenStreetMap contributors',
        detail: 'Landmarks, through Photon. ODbL',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        name: 'Natural Earth',
        detail: 'Base map and coastlines. Public domain',
        url: 'https://www.naturalearthdata.com/',
      },
    ],
  },
  {
    title: 'Licences',
    credits: [
      {
        name: 'CC BY 4.0',
        detail: 'Creative Commons Attribution',
        url: 'https://creativecommons.org/licenses/by/4.0/',
      },
      {
        name: 'CC BY-SA 4.0',
        detail: 'Creative Commons Attribution-ShareAlike',
        url: 'https://creativecommons.org/licenses/by-sa/4.0/',
      },
    ],
  },
];
