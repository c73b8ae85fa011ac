import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSession } from '@/contexts/SessionContext';
import {
  sortQuestionsByActivity,
  type LocalQuestion,
  type QuestionDraft,
} from '@/domain/advice/questions';
import {
  askQuestion,
  discardQuestion,
  listQuestions,
  retryQuestion,
} from '@/services/questionService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';

interface QuestionActions {
  askQuestion: (draft: QuestionDraft) => Promise<void>;
  retryQuestion: (questionId: string) => Promise<void>;
  discardQuestion: (questionId: string) => Promise<void>;
}

/** Checks for an awaited answer when the screen gains focus, since the periodic sync pulls none. */
export function useQuestions(): Query<LocalQuestion[]> {
  const { sync } = useSession();
  const query = useSessionQuery(['questions'], async (session) =>
    sortQuestionsByActivity(await listQuestions(session)),
  );
  const isAnswerAwaited = query.data?.some(({ status }) => status === 'waiting');

  useFocusEffect(
    useCallback(() => {
      if (isAnswerAwaited) void sync.requestSync('personal');
    }, [sync, isAnswerAwaited]),
  );
  return query;
}

export function useQuestionActions(): QuestionActions {
  const session = useSession();
  return {
    askQuestion: (draft) => askQuestion(session, draft, new Date()),
    retryQuestion: (questionId) => retryQuestion(session, questionId),
    discardQuestion: (questionId) => discardQuestion(session, questionId),
  };
}
