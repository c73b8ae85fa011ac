import type { JSX } from 'hono/jsx/jsx-runtime';

const utcFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

interface TimestampProps {
  instant: string;
}

/** The page's script converts the text to the editor's locale and time zone. */
export function Timestamp({ instant }: TimestampProps): JSX.Element {
  return <time datetime={instant}>{utcFormat.format(new Date(instant))} UTC</time>;
}
