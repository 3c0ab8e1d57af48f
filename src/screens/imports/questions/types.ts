import type { ImportQuestion } from '../../../api/generated';
import type { ImportAnswers } from '../../../domain/importAnswers';

export type AnswerProps = { answers: ImportAnswers; onAnswer: (change: ImportAnswers) => void };

export type QuestionProps = AnswerProps & { question: ImportQuestion };
