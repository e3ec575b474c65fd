import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { EmptyState, ErrorState, OfflineState, ProLockedState } from '../../../components/ui';
import { LocationPickerSheet } from '../../locations';
import { PRO_TOOLS } from '../proTools';
import type { LoadedToolState, Tool } from '../types';
import { ToolPage } from './ToolPage';

interface ToolFrameProps<Data> {
  tool: Tool<Data>;
  /** The whole screen while the data loads. */
  loading: ReactNode;
  /** Renders the whole screen once the data has loaded. */
  children: (state: LoadedToolState<Data>) => ReactNode;
}

/** Hosts a Pro tool's location picker, and draws every state in which the tool has no data. */
export function ToolFrame<Data>({ tool, loading, children }: ToolFrameProps<Data>) {
  const { state } = tool;

  function renderScreen() {
    switch (state.status) {
      case 'loaded':
        return children(state);
      case 'loading':
        return loading;
      default:
        return (
          <ToolPage tool={tool}>
            <UnavailableState tool={tool} />
          </ToolPage>
        );
    }
  }

  return (
    <>
      {renderScreen()}
      <LocationPickerSheet
        visible={tool.isPickerVisible}
        place={state.place}
        onSelect={tool.onSelectPlace}
        onClose={tool.onClosePicker}
      />
    </>
  );
}

function UnavailableState({ tool }: { tool: Tool }) {
  const { title, icon, description } = PRO_TOOLS[tool.name];
  switch (tool.state.status) {
    case 'offline':
      return <OfflineState message={`${title} needs a connection.`} />;
    case 'locked':
      return (
        <ProLockedState
          icon={icon}
          title={`${title} is a Pro tool`}
          message={description}
          onUpgrade={tool.onUpgrade}
        />
      );
    case 'error':
      return (
        <ErrorState title="Unavailable" message={tool.state.message} onRetry={tool.onRefresh} />
      );
    default:
      return (
        <EmptyState
          icon={MapPin}
          title="Where are you shooting?"
          message={description}
          action={{ label: 'Choose a place', onPress: tool.onOpenPicker }}
        />
      );
  }
}
