import type { Queryable } from '../db/pool.js';
import { SELECT_MEMBERS } from '../households/queries.js';
import { buildCursorSql } from '../http/cursors.js';
import { buildFieldList, buildItemJson } from '../records/sql.js';
import { RECORD_TYPES, RESOURCES, type RecordType } from './resources.js';

const PAGE_SIZE = 1000;

/** Without its own limit, each table would be read to its last revision for every page. */
function buildRevisionSelect(type: RecordType): string {
  return `(SELECT revision
           FROM ${RESOURCES[type].table}
           WHERE household_id = $1 AND revision > $2
           ORDER BY revision
           LIMIT ${PAGE_SIZE + 1})`;
}

function buildRecordList(type: RecordType): string {
  const resource = RESOURCES[type];
  return `ARRAY(
            SELECT ${buildItemJson(resource)}
            FROM (
              SELECT ${buildFieldList(resource)}, revision
              FROM ${resource.table}
              WHERE household_id = $1 AND revision > $2 AND revision <= page.last_revision
              ORDER BY revision
            ) AS item
          ) AS "${type}"`;
}

/** One statement, so that the rows and the revision that they reach come from one snapshot. */
const SELECT_CHANGE_PAGE = `
  WITH
    next_page AS (
      SELECT revision AS first_revision
      FROM (${RECORD_TYPES.map(buildRevisionSelect).join(' UNION ALL ')}) AS revisions
      ORDER BY revision
      OFFSET ${PAGE_SIZE}
      LIMIT 1
    ),
    page AS (
      SELECT
        coalesce(first_revision - 1, revision) AS last_revision,
        first_revision IS NOT NULL AS has_more,
        members_revision,
        cursor_epoch
      FROM households
      LEFT JOIN next_page ON true
      WHERE id = $1
    ),
    changes AS (
      SELECT
        ${RECORD_TYPES.map(buildRecordList).join(', ')},
        CASE
          WHEN members_revision > $2 THEN ARRAY(SELECT member FROM (${SELECT_MEMBERS}) AS member)
        END AS members,
        $3::uuid[] AS "invitationIds",
        ${buildCursorSql('cursor_epoch', 'last_revision')} AS cursor,
        has_more AS "hasMore"
      FROM page
    )
  SELECT to_json(changes)::text AS json
  FROM changes`;

/** Returns a Changes object as JSON text, which the server sends without parsing it. */
export async function findChangePage(
  client: Queryable,
  householdId: string,
  sinceRevision: number,
  invitationIds: string[],
): Promise<string | null> {
  const { rows } = await client.query<{ json: string }>({
    name: 'find_change_page',
    text: SELECT_CHANGE_PAGE,
    values: [householdId, sinceRevision, invitationIds],
  });
  return rows[0]?.json ?? null;
}
