import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Footer } from './Screen';
import { registerOpenSheet } from './SheetHost';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  /** Called when the user dismisses the sheet. It must set `visible` to false. */
  onClose: () => void;
  title?: string;
  /** The accessible name of a sheet that draws its own heading instead of `title`. */
  label?: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet as high as its content, which scrolls once it fills the screen. */
export function Sheet({ visible, ...sheetProps }: SheetProps) {
  // A sheet is drawn above every screen, so it hides while another screen covers its own.
  const isFocused = useIsFocused();

  // An unmounted BottomSheetModal slides out with the content that it last rendered.
  return visible && isFocused ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  label = title,
  footer,
  children,
}: Omit<SheetProps, 'visible'>) {
  const { sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = insets.bottom + useKeyboardHeight();
  const modalRef = useRef<BottomSheetModal>(null);
  // Starts at the height of one button, so that the sheet does not resize once it is measured.
  const [footerHeight, setFooterHeight] = useState(
    spacing.md + sizes.button + Math.max(bottomInset, spacing.lg),
  );

  useAndroidBack(onClose);
  useEffect(registerOpenSheet, []);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss() {
    // The ref is null when the parent has already hidden the sheet.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      backdropComponent={Backdrop}
      // Screen readers announce the library's own background and handle as sliders that do nothing.
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <Body role="dialog" aria-modal aria-label={label} onAccessibilityEscape={onClose}>
        <BottomSheetScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          <Content $bottomPadding={footer ? footerHeight : bottomInset + spacing.lg}>
            {title ? (
              <Row>
                <Column flex>
                  <Text role="heading" variant="title" numberOfLines={2}>
                    {title}
                  </Text>
                </Column>
                <CloseButton icon={X} label="Close" color="textMuted" onPress={onClose} />
              </Row>
            ) : null}
            {children}
          </Content>
        </BottomSheetScrollView>
        {footer ? (
          <PinnedFooter
            $bottomInset={bottomInset}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </PinnedFooter>
        ) : null}
      </Body>
    </BottomSheetModal>
  );
}

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <Surface style={style} />;
}

function Handle() {
  return <HandleBar />;
}

// The side borders are off screen, which leaves an outline along the top edge.
const Surface = styled.View`
  margin: 0 -1px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${({ theme }) => theme.radii.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
  pointer-events: none;
`;

const HandleBar = styled.View`
  width: 36px;
  height: 4px;
  align-self: center;
  margin: 10px 0;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Body = styled.View`
  flex: 1;
`;

const Content = styled.View<{ $bottomPadding: number }>`
  gap: ${({ theme }) => theme.spacing.md}px;
  padding: 0 ${({ theme }) => theme.spacing.lg}px ${({ $bottomPadding }) => $bottomPadding}px;
`;

const CloseButton = styled(IconButton)`
  margin-right: -10px;
`;

const PinnedFooter = styled(Footer)`
  position: absolute;
  right: 0;
  bottom: 0;
  left: 0;
  background-color: ${({ theme }) => theme.colors.surface};
`;
