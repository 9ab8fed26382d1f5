import { TouchableRipple } from 'react-native-paper';
import { Checkbox, Fill, Row } from '../common';
import { ConcernLine } from './ConcernLine';

/** A checkbox for each group. `choice` is useConcernChoice's. */
export const ConcernChoices = ({ choice: { groups, ticked, toggle } }) =>
  groups.map(group => (
    <TouchableRipple
      key={group.ids[0]}
      role="checkbox"
      aria-checked={ticked.includes(group)}
      onPress={() => toggle(group)}
    >
      <Row gap="smd">
        <Checkbox isChecked={ticked.includes(group)} />
        <Fill>
          <ConcernLine group={group} />
        </Fill>
      </Row>
    </TouchableRipple>
  ));
