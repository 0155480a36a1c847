import {useRef} from 'react';
import type {ScrollView} from 'react-native';
import {Chip} from '../atoms/Chip';
import {ChipGroup, type ChipGroupProps} from './ChipGroup';

interface ChipSelectorProps<Value> extends Omit<ChipGroupProps, 'scrollRef'> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A choice among a few chips. Only an end chip can be cut off, so selecting one scrolls to it. */
export function ChipSelector<Value extends string>(props: ChipSelectorProps<Value>) {
  const {values, selectedValue, getLabel, onSelect, ...groupProps} = props;
  const scrollRef = useRef<ScrollView>(null);

  function selectValue(value: Value, index: number) {
    onSelect(value);
    if (index === 0) {
      scrollRef.current?.scrollTo({x: 0});
    } else if (index === values.length - 1) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <ChipGroup scrollRef={scrollRef} {...groupProps}>
      {values.map((value, index) => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => selectValue(value, index)}
        />
      ))}
    </ChipGroup>
  );
}
