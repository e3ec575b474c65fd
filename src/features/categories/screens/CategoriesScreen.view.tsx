import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Category } from '../../../api/generated';
import { UserColorDot } from '../../../components/ColorDot';
import { PendingList } from '../../../components/PendingList';
import {
  Banner,
  Column,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components/ui';
import type { LoadState } from '../../../hooks/useLoadState';
import { CategoryRow } from './CategoriesScreen.styles';

interface CategoriesViewProps extends LoadState {
  categories?: Category[];
  categoryLimit: number;
  onCreate: () => void;
  onEdit: (category: Category) => void;
  onDelete: (category: Category) => void;
  onBack: () => void;
}

function CategoryList(props: CategoriesViewProps) {
  const { categories, categoryLimit, onCreate, onEdit, onDelete } = props;
  if (!categories) {
    return <PendingList subject="categories" {...props} />;
  }
  if (categories.length === 0) {
    return (
      <EmptyState
        icon={Tags}
        title="No categories yet"
        message="Give each kind of work a colour, then filter My Shoots by it."
        action={{ label: 'Add a category', onPress: onCreate }}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {categories.map(category => (
          <CategoryRow key={category.id}>
            <Column flex>
              <ListRow
                title={category.name}
                aria-label={`Edit ${category.name}`}
                leading={<UserColorDot $color={category.color} $size={20} />}
                accessory="none"
                onPress={() => onEdit(category)}
              />
            </Column>
            <IconButton
              icon={Trash}
              label={`Delete ${category.name}`}
              color="textMuted"
              onPress={() => onDelete(category)}
            />
          </CategoryRow>
        ))}
      </ListGroup>
      <Text variant="small" color="textMuted" align="center">
        {categories.length} of {categoryLimit} used. Tap one to edit it.
      </Text>
    </>
  );
}

export function CategoriesView(props: CategoriesViewProps) {
  const { categories, isOnline, onCreate, onBack } = props;
  return (
    <Screen
      header={
        <ScreenHeader
          title="Categories"
          onBack={onBack}
          right={<IconButton icon={Plus} label="New category" color="primary" onPress={onCreate} />}
        />
      }
    >
      {categories && !isOnline && (
        <Banner
          tone="neutral"
          icon={WifiOff}
          title="Offline"
          message="Connect to change your categories."
        />
      )}
      <CategoryList {...props} />
    </Screen>
  );
}
