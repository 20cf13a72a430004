import type { Fact } from '@spoorbook/contract';

import type { ChatMessage } from '~/lib/chatMessage';
import type { SqlExecutor } from '~/platform/sqliteTypes';

interface ChatMessageRow {
  id: string;
  taxon_id: string;
  role: ChatMessage['role'];
  text: string;
  cited_facts_json: string;
  covered: number;
  quoted: number;
  created_at: string;
}

/** `role DESC` sorts a question before its answer, which has the same timestamp. */
const CHRONOLOGICAL_ORDER = 'ORDER BY created_at, role DESC';

function toChatMessage(row: ChatMessageRow): ChatMessage {
  return {
    id: row.id,
    taxonId: row.taxon_id,
    role: row.role,
    text: row.text,
    citedFacts: JSON.parse(row.cited_facts_json) as Fact[],
    covered: row.covered === 1,
    quoted: row.quoted === 1,
    createdAt: row.created_at,
  };
}

export async function listAllChatMessages(db: SqlExecutor): Promise<ChatMessage[]> {
  const rows = await db.query<ChatMessageRow>(`SELECT * FROM chat_messages ${CHRONOLOGICAL_ORDER}`);
  return rows.map(toChatMessage);
}

export async function listChatMessages(db: SqlExecutor, taxonId: string): Promise<ChatMessage[]> {
  const rows = await db.query<ChatMessageRow>(
    `SELECT * FROM chat_messages WHERE taxon_id = ? ${CHRONOLOGICAL_ORDER}`,
    [taxonId],
  );
  return rows.map(toChatMessage);
}

/** Does nothing if `message.id` exists. `message.taxonId` must be an id returned by `saveTaxon`. */
export async function insertChatMessage(db: SqlExecutor, message: ChatMessage): Promise<void> {
  await db.execute(
    `INSERT INTO chat_messages
       (id, taxon_id, role, text, cited_facts_json, covered, quoted, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO NOTHING`,
    [
      message.id,
      message.taxonId,
      message.role,
      message.text,
      JSON.stringify(message.citedFacts),
      Number(message.covered),
      Number(message.quoted),
      message.createdAt,
    ],
  );
}

export async function deleteChatMessages(db: SqlExecutor, taxonId: string): Promise<void> {
  await db.execute('DELETE FROM chat_messages WHERE taxon_id = ?', [taxonId]);
}
