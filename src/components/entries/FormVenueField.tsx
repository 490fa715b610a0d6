import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useQuery } from '../../hooks/useQuery';
import { useVenueList } from '../../hooks/useVenueList';
import { findTargetVenue } from '../../services/visit/movements';
import { type FieldBinding, useBoundField } from '../ui/FormFields';
import { InitialsTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { PickerField, type PickerProps } from '../ui/PickerField';
import { PickerModal } from '../ui/PickerModal';

/** The field's value is the id of an active venue, or null. */
export function FormVenueField<Values extends FieldValues, Output>({
  label,
  excludedVenueId,
  ...binding
}: FieldBinding<Values, Output> & { label: string; excludedVenueId: string }) {
  const { t } = useTranslation();
  const { ref, value, onChange, error } = useBoundField(binding);
  const venue = useQuery(findTargetVenue, value);

  return (
    <PickerField
      ref={ref}
      label={label}
      error={error}
      placeholder={t('entries.venuePicker.title')}
      placeholderIcon="storefront-outline"
      selection={
        venue && { title: venue.name, subtitle: venue.town, leading: <InitialsTile name={venue.name} /> }
      }
      onChange={onChange}
      renderPicker={(pickerProps) => (
        <VenuePicker selectedId={value} excludedVenueId={excludedVenueId} {...pickerProps} />
      )}
    />
  );
}

interface VenuePickerProps extends PickerProps {
  selectedId: string | null;
  excludedVenueId: string;
}

function VenuePicker({ selectedId, excludedVenueId, onSelect, onClose }: VenuePickerProps) {
  const { t } = useTranslation();
  const { items, venueCount, searchText, changeSearchText, loadNextPage } = useVenueList();
  const venues = items.map(({ venue }) => venue).filter(({ id, active }) => active && id !== excludedVenueId);

  return (
    <PickerModal
      title={t('entries.venuePicker.title')}
      search={{ label: t('venues.search'), value: searchText, onChangeText: changeSearchText }}
      hasOptions={venueCount > 1 || venues.length > 0 || searchText !== ''}
      items={venues}
      renderRow={({ id, name, town }) => (
        <ListRow
          title={name}
          subtitle={town}
          leading={<InitialsTile name={name} />}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      )}
      emptyState={{
        icon: 'storefront-outline',
        title: t('entries.venuePicker.empty'),
        message: t('entries.venuePicker.emptyHint'),
      }}
      onEndReached={loadNextPage}
      onClose={onClose}
    />
  );
}
