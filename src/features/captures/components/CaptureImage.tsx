import ImageOff from 'lucide-react-native/icons/image-off';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { ThemeTint } from '../../../components/ThemeTint';
import { Icon } from '../../../components/ui';
import type { CaptureItem } from '../hooks/useCaptureItems';

interface CaptureImageProps {
  imageUri: CaptureItem['imageUri'];
  height: number;
  /** A thumbnail is cropped to fill its frame. */
  isThumbnail?: boolean;
}

export function CaptureImage({ imageUri, height, isThumbnail }: CaptureImageProps) {
  const { colors } = useTheme();
  return (
    <Frame $height={height} $hasImage={Boolean(imageUri)}>
      {imageUri === undefined && (
        <ActivityIndicator accessibilityLabel="Loading the image" color={colors.textMuted} />
      )}
      {imageUri === null && <Icon icon={ImageOff} size={24} />}
      {imageUri ? (
        <Image
          source={{ uri: imageUri }}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {imageUri ? <ThemeTint /> : null}
    </Frame>
  );
}

const Frame = styled.View<{ $height: number; $hasImage: boolean }>`
  height: ${({ $height }) => $height}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme, $hasImage }) => ($hasImage ? theme.skies.night[0] : theme.colors.neutralTint)};
`;
