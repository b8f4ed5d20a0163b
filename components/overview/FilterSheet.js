import { GUEST_STATUSES } from '../../lib/domain/transitions';
import { formatCount } from '../../lib/text/counts';
import { STATUS_TEXT } from '../../lib/text/statuses';
import { Field } from '../forms/Field';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Sheet } from '../ui/Sheet';

const STATUS_OPTIONS = GUEST_STATUSES.map((status) => ({ value: status, label: STATUS_TEXT[status].label }));
const ORDER_OPTIONS = [
  { value: 'name', label: 'By name', icon: 'text-outline' },
  { value: 'booked_first', label: 'Booked first', icon: 'ticket-outline' },
];

export function FilterSheet({ guestList, onClose }) {
  const { criteria, visibleGuests, updateCriteria } = guestList;
  const { statuses, order } = criteria;

  function toggleStatus(status) {
    updateCriteria({
      statuses: statuses.includes(status)
        ? statuses.filter((other) => other !== status)
        : [...statuses, status],
    });
  }

  return (
    <Sheet title="Filter and sort" onClose={onClose}>
      <Field label="Show only">
        <ChoiceChips
          label="Show only"
          options={STATUS_OPTIONS}
          selectedValues={statuses}
          isMultiple
          hasTwoColumns
          onSelect={toggleStatus}
        />
      </Field>
      <Field label="Order">
        <ChoiceChips
          label="Order"
          options={ORDER_OPTIONS}
          selectedValues={[order]}
          isStretched
          onSelect={(newOrder) => updateCriteria({ order: newOrder })}
        />
      </Field>
      <ButtonRow
        secondary={
          <Button
            label="Reset"
            variant="outlined"
            onPress={() => updateCriteria({ statuses: [], order: 'name' })}
          />
        }
      >
        <Button label={`Show ${formatCount(visibleGuests.length, 'booking')}`} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
