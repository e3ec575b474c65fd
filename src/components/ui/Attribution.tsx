import { Linking } from 'react-native';
import styled from 'styled-components/native';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface AttributionProps {
  sources: readonly { text: string; url?: string }[];
}

/** Credits the sources of the data above it, with a link where a source has one. */
export function Attribution({ sources }: AttributionProps) {
  return (
    <Row wrap justify="center">
      {sources.map(({ text, url }) =>
        url ? (
          <Link key={text} role="link" onPress={() => Linking.openURL(url)}>
            <LinkText variant="caption" color="textMuted" align="center">
              {text}
            </LinkText>
          </Link>
        ) : (
          <Credit key={text} variant="caption" color="textMuted" align="center">
            {text}
          </Credit>
        ),
      )}
    </Row>
  );
}

const Link = styled(Touchable)`
  max-width: 100%;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  justify-content: center;
`;

const Credit = styled(Text)`
  padding: ${({ theme }) => `${theme.spacing.xs}px ${theme.spacing.sm}px`};
`;

const LinkText = styled(Credit)`
  text-decoration-line: underline;
`;
