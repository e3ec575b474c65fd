import type { Meta, StoryObj } from '@storybook/react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { noop } from '../../../dev/fixtures/noop';
import {
  Badge,
  Banner,
  Button,
  Chip,
  ChipRow,
  Column,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  PressableField,
  Row,
  ScoreBadge,
  Screen,
  ScreenHeader,
  SearchField,
  SectionTitle,
  SegmentedControl,
  StatTile,
  SwitchRow,
  TextField,
  TileGrid,
  UnderlineTabs,
} from '.';
import { BrandMark } from '../BrandMark';

export default { title: 'Components/Controls' } satisfies Meta;

const OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'today', label: 'Today' },
  { value: 'done', label: 'Done' },
];

export const Buttons: StoryObj = {
  render: () => (
    <Screen
      header={
        <ScreenHeader
          large
          title="Buttons"
          right={<IconButton icon={Plus} label="Add" variant="solid" />}
        />
      }
    >
      <UnderlineTabs options={OPTIONS} value="upcoming" onChange={noop} />
      <SegmentedControl label="Status" options={OPTIONS} value="today" onChange={noop} />
      <ChipRow>
        <Chip label="All boards" trailingIcon={ChevronDown} />
        <Chip label="All" selected />
        <Chip label="Couples" selected={false} />
        <Chip label="New" icon={Plus} />
      </ChipRow>
      <Button label="Primary" />
      <Button label="Saving" loading />
      <Button label="Secondary" variant="secondary" icon={MapPin} />
      <Button label="Tinted" variant="tinted" size="small" />
      <Button label="Delete" variant="danger" />
      <Button label="Plain" variant="plain" />
      <Row gap="sm">
        <Column flex>
          <Button label="Directions" variant="secondary" size="small" icon={MapPin} />
        </Column>
        <Column flex>
          <Button label="Disabled" variant="secondary" size="small" disabled />
        </Column>
      </Row>
    </Screen>
  ),
};

export const Fields: StoryObj = {
  render: () => (
    <Screen
      header={<ScreenHeader title="Fields" onClose={noop} />}
      footer={<Button label="Save" />}
    >
      <SearchField label="Search places" value="Baker" onChangeText={noop} />
      <TextField label="Title" defaultValue="Family portraits" hint="Up to 80 characters" />
      <TextField
        label="Password"
        defaultValue="short"
        secureTextEntry
        error="Use at least 8 characters."
      />
      <PressableField label="Location" value="Baker Beach" icon={MapPin} onPress={noop} />
      <TextField label="Notes" placeholder="Parking, permits, shot list" multiline />
    </Screen>
  ),
};

export const Lists: StoryObj = {
  render: () => (
    <Screen
      header={
        <ScreenHeader title="Lists" onBack={noop} action={{ label: 'Reset', onPress: noop }} />
      }
    >
      <Row wrap gap="sm">
        <BrandMark />
        <ScoreBadge score={94} solid size="large" />
        <ScoreBadge score={81} />
        <ScoreBadge score={63} />
        <ScoreBadge score={42} />
        <ScoreBadge score={null} />
        <Badge label="Rain likely" tone="warning" icon={CloudRain} />
      </Row>
      <Banner
        icon={CloudRain}
        message="Rain likely until 4 PM"
        action={{ label: 'Radar', onPress: noop }}
      />
      <SectionTitle title="Fine-tuning" badge="Pro" action={{ label: 'Edit', onPress: noop }} />
      <ListGroup>
        <ListRow icon={Clock} title="Time of day" value="Any" accessory="lock" onPress={noop} />
        <ListRow
          leading={<IconTile icon={MapPin} gradient="sunset" />}
          title="Baker Beach"
          subtitle="San Francisco"
          onPress={noop}
        />
        <SwitchRow title="Tell me if the score changes" value onValueChange={noop} />
      </ListGroup>
      <TileGrid>
        <StatTile label="Clear days" value="68%" detail="21 of 31 days" />
        <StatTile label="Daylight" value="11 h 12 min" />
      </TileGrid>
    </Screen>
  ),
};
