import { MAX_QUERY_LENGTH } from '@vitrine/core';
import { clsx } from 'clsx';
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { CloseIcon, SearchIcon } from '@/components/ui/icons';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  onFocus?(): void;
}

export function SearchField({ label, value, onChange, onFocus }: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center gap-2.5 rounded-full border bg-card pl-4 pr-1',
        isFocused ? 'border-carbon' : 'border-rule',
      )}
    >
      <Icon glyph={SearchIcon} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}

        value={value}
        onChangeText={onChange}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 font-regular text-[15px] text-carbon placeholder:text-pebble web:outline-none"
      />
      {value !== '' && (
        <IconButton icon={CloseIcon} size={17} label="Clear text" onPress={() => onChange('')} />
      )}
    </View>
  );
}
