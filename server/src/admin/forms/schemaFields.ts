import type {
  ChoiceField,
  ColorField,
  GroupField,
  LinesField,
  LinkField,
  ListField,
  NumberField,
  PictureField,
  TextField,
  ToggleField,
} from './fields.js';

/** A choice that offers every member of `Value`. */
type ChoiceFieldFor<Kind, Value extends string | number> = ChoiceField & {
  kind: Kind;
  options: Readonly<Record<Value, string>>;
};

type StringFieldFor<Value extends string> = string extends Value
  ? TextField | LinkField | ColorField | ChoiceFieldFor<'select', string>
  : ChoiceFieldFor<'select' | 'radios', Value> | PictureField;

type NumberFieldFor<Value extends number> = number extends Value
  ? NumberField
  : ChoiceFieldFor<'select', Value> & { isNumeric: true };

type StringSetFieldFor<Value extends string> = string extends Value
  ? LinesField
  : ChoiceFieldFor<'checkboxes', Value>;

type ListFieldFor<Row> = Omit<ListField, 'row'> & { row: FieldFor<Row> };

type GroupFieldFor<Members> = Omit<GroupField, 'fields'> & { fields: FieldsFor<Members> };

/** The brackets keep a union, such as an enum, from being matched member by member. */
type ValueFieldFor<Value> =
  | ([Value] extends [boolean] ? ToggleField : never)
  | ([Value] extends [string] ? StringFieldFor<Value> : never)
  | ([Value] extends [number] ? NumberFieldFor<Value> : never)
  | ([Value] extends [(infer Member extends string)[]] ? StringSetFieldFor<Member> : never)
  | ([Value] extends [(infer Row)[]] ? ListFieldFor<Row> : never)
  | ([Value] extends [Record<string, unknown>] ? GroupFieldFor<Value> : never);

/** The fields that parse to `Value`. */
export type FieldFor<Value> = ValueFieldFor<NonNullable<Value>> &
  (null extends Value ? { isNullable: true } : { isNullable?: false });

/** One field for each property of `Data`, at any depth. */
export type FieldsFor<Data> = { [Name in keyof Data]-?: FieldFor<Data[Name]> };

type ScalarDraftOf<Value> =
  | Value
  | (number extends Value ? string : never)
  | (Extract<string | number, Value> extends never ? null : never);

/** What `FieldFor<Value>` parses to before validation: a number can be text, and a choice null. */
export type DraftOf<Value> = Value extends boolean | null | string[]
  ? Value
  : Value extends object
    ? { [Name in keyof Value]: DraftOf<Value[Name]> }
    : ScalarDraftOf<Value>;
