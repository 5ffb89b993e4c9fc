import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { RECIPE_CATEGORIES } from '@/core/domain/vocabulary';
import { type Recipe, recipes } from '@/core/queries/recipes';
import { Button } from '@/ui/button';
import { ChoiceChips, wordOptions } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { List, ListHeader } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';

import { PlantPicture } from '../photos/plant-picture';
import { useEdit } from '../shell/use-edit';
import { useLive } from '../shell/use-live';
import { recipeFacts } from './recipe-screen';

const CATEGORIES = [{ value: null, label: 'All' }, ...wordOptions(RECIPE_CATEGORIES)];

export function RecipesScreen(): ReactElement {
  const [category, setCategory] = useState<Recipe['category'] | null>(null);
  const [search, setSearch] = useState('');
  const shown = useLive(recipes, category, search);
  const edit = useEdit();
  return (
    <Screen
      title="Recipes"
      scroll={false}
      footer={
        <Button
          kind="primary"
          label="Add recipe"
          icon={Plus}
          onPress={() => edit(() => router.push('/recipe/edit'))}
        />
      }
    >
      <List
        data={shown ?? []}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <ListHeader>
            <SearchField label="Search recipes" value={search} onChange={setSearch} />
            <ChoiceChips label="Category" options={CATEGORIES} value={category} onChange={setCategory} />
          </ListHeader>
        }
        ListEmptyComponent={
          shown &&
          (category || search ? (
            <EmptyState title="No recipe matches" message="Try another word or category." />
          ) : (
            <EmptyState title="No recipes yet" message="Save one from a photo, a screenshot or text." />
          ))
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            detail={recipeFacts(item)}
            leading={<PlantPicture photoId={item.photoId} fruitColor={null} />}
            onPress={() => router.push(`/recipe/${item.id}`)}
          />
        )}
      />
    </Screen>
  );
}
