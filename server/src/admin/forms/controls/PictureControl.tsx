import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatPictureName } from '../../../content/labels.js';
import { Icon } from '../../components/Icon.js';
import { Picture } from '../../components/Picture.js';
import { PICTURE_IDS } from '../../pictures.js';
import type { PictureField } from '../fields.js';
import { getText } from '../formValues.js';
import type { ControlProps } from './controlProps.js';
import { Fieldset } from './Fieldset.js';

export function PictureControl(props: ControlProps<PictureField>): JSX.Element {
  const { path, field, form } = props;
  const selectedId = getText(form.values, path);
  const color = field.colorPath && getText(form.values, field.colorPath);
  const context = field.readContext?.(form.values, path);
  return (
    <Fieldset {...props}>
      <details class="picker" data-color-path={field.colorPath}>
        <summary>
          <span class="picker-selection">
            <Picture set={field.pictureSet} id={selectedId} color={color} context={context} />
            <span>{formatPictureName(selectedId) || 'Choose a picture'}</span>
          </span>
          <Icon name="chevron-down" />
        </summary>
        <input type="search" aria-label="Search pictures" placeholder="Search pictures" />
        <div class="picker-options">
          {PICTURE_IDS[field.pictureSet].map((id) => (
            <label class="option">
              <input
                type="radio"
                name={path}
                value={id}
                checked={id === selectedId}
                data-color={field.optionColors?.get(id)}
              />
              <Picture
                set={field.pictureSet}
                id={id}
                color={field.optionColors?.get(id) ?? color}
                context={context}
              />
              <span>{formatPictureName(id)}</span>
            </label>
          ))}
          <p class="picker-empty caption">No picture has that name. Try a shorter word.</p>
        </div>
      </details>
    </Fieldset>
  );
}
