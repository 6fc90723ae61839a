import { FlashList } from '@shopify/flash-list';
import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  ChipGroup,
  EmptyState,
  RowGroupItem,
  SearchField,
  spacing,
  Stack,
} from '../../../ui';
import { ScrollPropsContext } from '../../common';
import type { Product } from '../catalog.service';
import { filterProducts, listFilterOptions, type ProductFilter } from '../productFilters';
import { ProductRow } from './ProductRow';

/** The searchable catalog. It fills a screen with `scrollable={false}`. */
export function ProductList({ products }: { products: Product[] }): ReactElement {
  const scrollProps = useContext(ScrollPropsContext);
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<ProductFilter>('all');
  const options = listFilterOptions(products);
  // A filter disappears with its last product, such as after restocking.
  const filter = options.some(({ value }) => value === selectedFilter) ? selectedFilter : 'all';
  const matches = filterProducts(products, filter, searchText);

  function clearFilters(): void {
    setSearchText('');
    setSelectedFilter('all');
  }

  return (
    <FlashList
      {...scrollProps}
      data={matches}
      keyExtractor={product => product.id}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} count={matches.length}>
          <ProductRow product={item} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <SearchField label="Search catalog" value={searchText} onChangeText={setSearchText} />
          <ChipGroup label="Show" options={options} value={filter} onChange={setSelectedFilter} />
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title="No matches"
          message="Check the spelling, or look through the whole catalog."
          action={<Button label="Show everything" variant="secondary" onPress={clearFilters} />}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
