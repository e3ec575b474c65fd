import styled, { useTheme } from 'styled-components/native';
import type { BoardMember } from '../../../api/generated';
import { ColorDot } from '../../../components/ColorDot';
import { Row, Text } from '../../../components/ui';
import { withOpacity } from '../../../theme';

const AVATAR_SIZE = 36;
const MAX_STACK_COUNT = 4;

/** The member's initial on a colour that depends on their id. */
export function MemberAvatar({ member }: { member: BoardMember }) {
  const { colors, gradients } = useTheme();
  const palette = Object.values(gradients).map(([darkColor]) => darkColor);
  const color = palette[parseInt(member.userId.slice(-2), 16) % palette.length];
  return (
    <Disc aria-hidden $color={color ?? colors.neutral} $size={AVATAR_SIZE}>
      <Text variant="label" color="onSky" allowFontScaling={false}>
        {[...member.displayName][0]?.toUpperCase()}
      </Text>
    </Disc>
  );
}

export function MemberAvatarStack({ members }: { members: BoardMember[] }) {
  return (
    <Row>
      {members.slice(0, MAX_STACK_COUNT).map(member => (
        <Outline key={member.userId}>
          <MemberAvatar member={member} />
        </Outline>
      ))}
    </Row>
  );
}

// Without the border, the darkest colour is invisible on a dark card.
const Disc = styled(ColorDot)`
  border: 1px solid ${({ theme }) => withOpacity(theme.colors.text, 0.2)};
`;

const Outline = styled.View`
  margin-right: -${({ theme }) => theme.spacing.sm}px;
  border: 2px solid ${({ theme }) => theme.colors.surface};
  border-radius: ${({ theme }) => theme.radii.pill}px;
`;
