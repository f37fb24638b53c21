import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { NoResultsState } from './States';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;

/** A sheet that picks one of `options`, each `{ value, label, description?, icon? }`, and closes. */
export function OptionPicker({ visible = true, ...pickerProps }) {
  return visible ? <OpenOptionPicker {...pickerProps} /> : null;
}

function OpenOptionPicker({ title, options, value, onSelect, onClose, children }) {
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const searchText = query.trim().toLowerCase();
  const matches = options.filter(({ label }) => label.toLowerCase().includes(searchText));

  function handleSelect(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} fullHeight={isSearchable} onClose={onClose}>
      {isSearchable && <SearchField value={query} onChangeText={setQuery} />}
      <View role="radiogroup" aria-label={title}>
        {matches.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            chevron={false}
            trailing={option.value === value && <Icon name="check-circle" color="primary" />}
            onPress={() => handleSelect(option)}
          />
        ))}
      </View>
      {matches.length === 0 && <NoResultsState />}
      {children}
    </Sheet>
  );
}
