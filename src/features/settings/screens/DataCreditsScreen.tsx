import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Fragment } from 'react';
import { Linking } from 'react-native';
import {
  Icon,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionTitle,
  Text,
  useIsStacked,
} from '../../../components/ui';
import { DATA_CREDIT_SECTIONS } from '../dataCredits';

export function DataCreditsScreen() {
  const navigation = useNavigation();
  const isStacked = useIsStacked();
  return (
    <Screen header={<ScreenHeader title="Data Credits" onBack={navigation.goBack} />}>
      <Text variant="small" color="textMuted">
        Sunslate is built on open data. We convert and combine these values into scores, which the
        providers do not endorse. Sun and moon times are calculated on your phone.
      </Text>
      {DATA_CREDIT_SECTIONS.map(({ title, credits }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <ListGroup>
            {credits.map(({ name, detail, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                subtitle={detail}
                accessory="none"
                trailing={!isStacked && <Icon icon={ExternalLink} size={16} />}
                onPress={() => Linking.openURL(url)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
