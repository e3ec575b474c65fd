import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { RefreshControl } from './RefreshControl';

type Background = 'background' | 'surface';

interface ScreenProps extends PropsWithChildren {
  /** Pinned above the content. It covers the top inset, as ScreenHeader does. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Pass false to draw to the edges, and under the status bar when there is no `header`. */
  padded?: boolean;
  background?: Background;
  refreshing?: boolean;
  onRefresh?: () => void;
}

export function Screen({
  header,
  footer,
  scroll = true,
  padded = true,
  background = 'background',
  refreshing = false,
  onRefresh,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  const content = (
    <Content
      $isPadded={padded}
      $bottomInset={footer ? 0 : bottomInset}
      style={scroll ? styles.grow : styles.fill}
    >
      {children}
    </Content>
  );

  return (
    <Page $background={background} $topInset={padded && !header ? insets.top : 0}>
      <KeyboardArea behavior="padding">
        {header}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.grow}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
            }
          >
            {content}
          </ScrollView>
        ) : (
          content
        )}
        {footer ? <Footer $bottomInset={bottomInset}>{footer}</Footer> : null}
      </KeyboardArea>
    </Page>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, fill: { flex: 1 } });

const Page = styled.View<{ $background: Background; $topInset: number }>`
  flex: 1;
  padding-top: ${({ $topInset }) => $topInset}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

const KeyboardArea = styled.KeyboardAvoidingView`
  flex: 1;
`;

const Content = styled.View<{ $isPadded: boolean; $bottomInset: number }>`
  gap: ${({ theme, $isPadded }) => ($isPadded ? theme.spacing.md : 0)}px;
  margin-bottom: ${({ $bottomInset }) => $bottomInset}px;
  padding: ${({ theme: { spacing }, $isPadded }) => ($isPadded ? `${spacing.sm}px ${spacing.lg}px ${spacing.lg}px` : '0px')};
`;

export const Footer = styled.View<{ $bottomInset: number }>`
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ theme }) => `${theme.spacing.md}px ${theme.spacing.lg}px`};
  padding-bottom: ${({ theme, $bottomInset }) => Math.max($bottomInset, theme.spacing.lg)}px;
`;
