/** Pulls every row again. The cursor keeps its epoch, so that a restore is still detected. */
export const RESET_CURSOR_SQL = `
  UPDATE server_cache
  SET data = json_quote(rtrim(data ->> '$', '0123456789') || '0')
  WHERE key = 'changesCursor';
`;
