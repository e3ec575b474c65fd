import { Platform } from 'react-native';
import styled, { css } from 'styled-components/native';
import { type ColorName, withOpacity } from '../../theme';

/** iOS draws the caret in the selection colour, and makes the highlight translucent by itself. */
const SELECTION_OPACITY = Platform.OS === 'ios' ? 1 : 0.35;

export const fieldFrame = css<{ $borderColor: ColorName }>`
  min-height: 58px;
  flex-direction: row;
  align-items: center;
  border: 1px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A borderless input. The frame around it shows the focus. */
export const Input = styled.TextInput.attrs(({ theme, maxFontSizeMultiplier }) => ({
  placeholderTextColor: theme.colors.textMuted,
  maxFontSizeMultiplier: maxFontSizeMultiplier ?? theme.maxFontScales.body,
  cursorColor: theme.colors.primary,
  selectionColor: withOpacity(theme.colors.primary, SELECTION_OPACITY),
  selectionHandleColor: theme.colors.primary,
  keyboardAppearance: theme.isDark ? 'dark' : 'light',
}))`
  outline-style: solid;
  outline-width: 0;
  color: ${({ theme }) => theme.colors.text};
  font-family: ${({ theme }) => theme.fonts.regular};
  font-size: ${({ theme }) => theme.typography.body.fontSize}px;
`;
