import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { RefreshControl } from './RefreshControl';

/** In a window that is shorter at the default text size, a pinned footer would hide the content. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 400;

type Background = 'background' | 'surface';

interface ScreenProps extends PropsWithChildren {
  /** Pinned above the content. It covers the top inset, as ScreenHeader does. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard, unless very large text needs the room. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** Pass false to draw to the edges, and under the status bar when there is no `header`. */
  padded?: boolean;
  /** A dark theme ignores `surface`, on which its fields would be hard to see. */
  background?: Background;
  /** Pass false when the content starts with a picture that joins the header. */
  bounces?: boolean;
  refreshing?: boolean;
  onRefresh?: () => void;
}

export function Screen({
  header,
  footer,
  scroll = true,
  padded = true,
  background = 'background',
  bounces,
  refreshing = false,
  onRefresh,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const { height, fontScale } = useWindowDimensions();
  const isFooterPinned = !scroll || height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER;

  const footerArea = footer ? <Footer $bottomInset={bottomInset}>{footer}</Footer> : null;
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
            bounces={bounces}
            contentContainerStyle={styles.grow}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
            }
          >
            {content}
            {!isFooterPinned && footerArea}
          </ScrollView>
        ) : (
          content
        )}
        {isFooterPinned && footerArea}
      </KeyboardArea>
    </Page>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, fill: { flex: 1 } });

const Page = styled.View<{ $background: Background; $topInset: number }>`
  flex: 1;
  padding-top: ${({ $topInset }) => $topInset}px;
  background-color: ${({ theme, $background }) => theme.colors[theme.isDark ? 'background' : $background]};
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
