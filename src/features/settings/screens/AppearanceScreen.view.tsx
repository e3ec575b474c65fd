import type { ThemeName } from '../../../api/generated';
import { ListGroup, ListRow, Screen, ScreenHeader, SectionTitle } from '../../../components/ui';
import { ThemeThumbnail } from '../components/ThemeThumbnail';
import { SPECIALTY_THEME_NAMES, STANDARD_THEME_NAMES, THEME_OPTIONS } from '../themeOptions';

interface ThemeSelectionProps {
  selectedThemeName: ThemeName;
  onSelect: (themeName: ThemeName) => void;
}

interface AppearanceViewProps extends ThemeSelectionProps {
  isPro: boolean;
  onBack: () => void;
}

export function AppearanceView({ isPro, onBack, ...selectionProps }: AppearanceViewProps) {
  return (
    <Screen header={<ScreenHeader title="Theme" onBack={onBack} />}>
      <ThemeList themeNames={STANDARD_THEME_NAMES} {...selectionProps} />
      <SectionTitle title="Specialty themes" badge="Pro" />
      <ThemeList themeNames={SPECIALTY_THEME_NAMES} isLocked={!isPro} {...selectionProps} />
    </Screen>
  );
}

interface ThemeListProps extends ThemeSelectionProps {
  themeNames: ThemeName[];
  isLocked?: boolean;
}

function ThemeList({ themeNames, selectedThemeName, isLocked, onSelect }: ThemeListProps) {
  const unselectedAccessory = isLocked ? 'lock' : 'none';
  return (
    <ListGroup>
      {themeNames.map(themeName => (
        <ListRow
          key={themeName}
          role="radio"
          aria-checked={themeName === selectedThemeName}
          leading={<ThemeThumbnail themeName={themeName} />}
          title={THEME_OPTIONS[themeName].label}
          subtitle={THEME_OPTIONS[themeName].description}
          accessory={themeName === selectedThemeName ? 'check' : unselectedAccessory}
          onPress={() => onSelect(themeName)}
        />
      ))}
    </ListGroup>
  );
}
