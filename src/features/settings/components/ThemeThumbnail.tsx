import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import type { ThemeName } from '../../../api/generated';
import { Sky } from '../../../components/Sky';
import { themes, type ColorName } from '../../../theme';

const LINE_COLORS: ColorName[] = ['text', 'primary'];

/** A miniature screen in the theme's colours. System is half Light and half Dark. */
export function ThemeThumbnail({ themeName }: { themeName: ThemeName }) {
  const { userColorOverride } = useTheme();
  const paneThemeNames = themeName === 'system' ? (['light', 'dark'] as const) : [themeName];
  return (
    <Frame aria-hidden>
      {paneThemeNames.map(name => (
        <ThemeProvider key={name} theme={themes[name]}>
          <Pane>
            <Header sky={themes[name].isDark ? 'blue' : 'day'} ridgeHeight={2} sceneryScale={0.2} />
            <MiniCard>
              {LINE_COLORS.map(color => (
                <Line key={color} $color={color} />
              ))}
            </MiniCard>
          </Pane>
        </ThemeProvider>
      ))}
      {userColorOverride && <Tint />}
    </Frame>
  );
}

const Frame = styled.View`
  width: 64px;
  height: 64px;
  flex-direction: row;
  overflow: hidden;
  border: 1px solid ${({ theme }) => theme.colors.track};
  border-radius: ${({ theme }) => theme.radii.control}px;
`;

/** Keeps the previews of bright themes from dazzling in Night Vision. */
const Tint = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  background-color: ${({ theme }) => theme.userColorOverride};
  mix-blend-mode: multiply;
`;

const Pane = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Header = styled(Sky)`
  height: 27px;
`;

const MiniCard = styled.View`
  gap: 4px;
  margin: 5px;
  padding: 5px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Line = styled.View<{ $color: ColorName }>`
  width: ${({ $color }) => ($color === 'text' ? 100 : 60)}%;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
