import { EVENT_LENGTHS, eventSchema } from '#rules/event.js';
import { now } from '../../../services/backend';
import { formatDayTime } from '../../../services/format';
import { publishingSection } from '../shared/publishing/publishingSection';
import EventFields from './eventFields';
import EventPreview from './eventPreview';

function stateOf({ state, endAt }) {
  const isOver = new Date(endAt) <= now() && !['draft', 'cancelled'].includes(state);
  return isOver ? 'over' : state;
}

export default publishingSection({
  kind: 'events',
  name: 'ConsoleEvents',
  icon: 'sparkles',
  order: 40,
  describe: (event) => ({ subtitle: formatDayTime(event.startAt), state: stateOf(event) }),
  isFinal: ({ state }) => state === 'cancelled',
  Preview: EventPreview,
  schema: eventSchema,
  blank: {
    title: '',
    theme: '',
    venue: '',
    description: '',
    indoor: true,
    startAt: '',
    endAt: '',
    feeTwd: '',
    capacityMale: '',
    capacityFemale: '',
    verifiedOnly: false,
    state: 'draft',
  },
  valuesOf: (event) => ({ ...event, state: event.state === 'full' ? 'open' : event.state }),
  lengths: EVENT_LENGTHS,
  Fields: EventFields,
});
