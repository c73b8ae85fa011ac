import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { listChildNodes, type FieldNode, type ListField } from '../fields.js';
import { formatRowCommand } from '../rowCommands.js';
import type { ControlProps } from './controlProps.js';
import { Fieldset } from './Fieldset.js';

interface RowActionsProps {
  row: FieldNode;
  isFirst: boolean;
  isLast: boolean;
}

function RowActions({ row, isFirst, isLast }: RowActionsProps): JSX.Element {
  const rowName = row.field.label.toLowerCase();
  return (
    <div class="row-actions">
      <IconButton
        icon="arrow-up"
        label={`Move ${rowName} up`}
        name="rowCommand"
        value={formatRowCommand('up', row.path)}
        disabled={isFirst}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${rowName} down`}
        name="rowCommand"
        value={formatRowCommand('down', row.path)}
        disabled={isLast}
      />
      <IconButton
        icon="trash-outline"
        label={`Remove ${rowName}`}
        name="rowCommand"
        value={formatRowCommand('remove', row.path)}
      />
    </div>
  );
}

interface ListControlProps extends ControlProps<ListField> {
  renderRow: (row: FieldNode) => JSX.Element;
}

export function ListControl({ renderRow, ...props }: ListControlProps): JSX.Element {
  const { path, field, form } = props;
  const rows = listChildNodes(props, form.values);
  const addCommand = formatRowCommand('add', `${path}.${rows.length}`);
  return (
    <Fieldset {...props}>
      <input type="hidden" name={path} value={rows.length} />
      <ol class="rows">
        {rows.map((row, index) => (
          <li class="row">
            {renderRow(row)}
            <RowActions row={row} isFirst={index === 0} isLast={index === rows.length - 1} />
          </li>
        ))}
      </ol>
      {rows.length < field.maxRowCount && (
        <button class="button add-row" name="rowCommand" value={addCommand}>
          <Icon name="add" />
          Add {field.row.label.toLowerCase()}
        </button>
      )}
    </Fieldset>
  );
}
