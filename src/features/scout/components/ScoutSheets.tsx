import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import { CaptureLibrary } from '../../captures';
import { useShoots } from '../../shoots';
import type { Scene, SheetName } from '../types';
import { CountdownSheet } from './CountdownSheet';
import { DateSheet } from './DateSheet';

interface ScoutSheetsProps {
  scene: Scene;
  sheetName?: SheetName;
  onChangeSheet: (sheetName: SheetName | undefined) => void;
  onChangeTime: (time: number | undefined) => void;
}

function Captures({ onClose }: { onClose: () => void }) {
  return <CaptureLibrary shoots={useShoots().shoots} onClose={onClose} />;
}

export function ScoutSheets({ scene, sheetName, onChangeSheet, onChangeTime }: ScoutSheetsProps) {
  const { DateTimePicker } = useServices();
  const now = useNow();
  const closeSheet = () => onChangeSheet(undefined);

  function selectTime(time: number | undefined) {
    closeSheet();
    onChangeTime(time);
  }

  return (
    <>
      {sheetName === 'date' && (
        <DateSheet
          scene={scene}
          now={now}
          onSelect={selectTime}
          onOpenPicker={() => onChangeSheet('dateTime')}
          onClose={closeSheet}
        />
      )}
      <DateTimePicker
        visible={sheetName === 'dateTime'}
        title="Scout a date"
        value={scene.marker.time}
        timezone={scene.place.timezone}
        onConfirm={selectTime}
        onCancel={closeSheet}
      />
      {sheetName === 'countdown' && <CountdownSheet place={scene.place} onClose={closeSheet} />}
      {sheetName === 'captures' && <Captures onClose={closeSheet} />}
    </>
  );
}
