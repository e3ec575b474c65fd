import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sunset from 'lucide-react-native/icons/sunset';
import styled from 'styled-components/native';
import { Sky } from '../../../components/Sky';
import { ListGroup, ListRow, SectionTitle, Text } from '../../../components/ui';

const SUGGESTIONS = [
  { icon: Clock, question: 'When should I shoot tomorrow?' },
  { icon: CalendarDays, question: 'Which day is best this week?' },
  { icon: MapPin, question: 'Where should I go for sunset?' },
  { icon: Sunset, question: 'When is golden hour?' },
  { icon: CloudRain, question: 'Will it rain this weekend?' },
  { icon: MoonStar, question: 'When is the next Milky Way night?' },
];

interface IntroductionProps {
  disabled: boolean;
  onAsk: (question: string) => void;
}

export function Introduction({ disabled, onAsk }: IntroductionProps) {
  return (
    <>
      <Illustration sky="golden" ridgeHeight={4} sceneryScale={0.8}>
        <Text role="heading" variant="title" color="onSky">
          Ask about your light
        </Text>
        <Text variant="small" color="onSkyMuted">
          Exact answers from your own forecast, saved locations and shoots.
        </Text>
      </Illustration>
      <SectionTitle title="Try asking" />
      <ListGroup>
        {SUGGESTIONS.map(({ icon, question }) => (
          <ListRow
            key={question}
            icon={icon}
            title={question}
            disabled={disabled}
            onPress={() => onAsk(question)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const Illustration = styled(Sky)`
  overflow: hidden;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: 20px 20px 76px;
  border-radius: ${({ theme }) => theme.radii.card}px;
`;
