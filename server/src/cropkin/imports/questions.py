from typing import TypeVar

from cropkin.imports.options import DateOrder, DecimalSeparator, ImportUnit
from cropkin.imports.rows import Row
from cropkin.imports.schemas import ImportQuestion, QuestionKind, QuestionStatus

AnswerT = TypeVar("AnswerT")
FormatT = TypeVar("FormatT", DateOrder, DecimalSeparator)


class QuestionLog:
    """Collects the questions that the rows of a file depend on, answered or not."""

    def __init__(self) -> None:
        self.questions: dict[
            tuple[QuestionKind, str | None, ImportUnit | None], ImportQuestion
        ] = {}
        self.pending_row_keys: set[int] = set()

    def record_question(
        self,
        row: Row,
        kind: QuestionKind,
        status: QuestionStatus,
        *,
        subject: str | None = None,
        unit: ImportUnit | None = None,
        sample: str | None = None,
        inferred_answer: DateOrder | DecimalSeparator | None = None,
    ) -> ImportQuestion:
        question = self.questions.get((kind, subject, unit))
        if question is None:
            question = self.questions[kind, subject, unit] = ImportQuestion(
                kind=kind,
                status=status,
                subject=subject,
                unit=unit,
                sample=sample,
                inferred_answer=inferred_answer,
                suggested_crop=None,
                suggested_variety=None,
                first_row=row.number,
                row_count=0,
            )
        question.row_count += 1
        if status is QuestionStatus.REQUIRED:
            # Earlier rows may have recorded the same question as optional.
            question.status, question.inferred_answer = status, None
            self.pending_row_keys.add(row.key)
        return question

    def require_answer(
        self,
        row: Row,
        kind: QuestionKind,
        answer: AnswerT | None,
        *,
        placeholder: AnswerT,
        subject: str | None = None,
        unit: ImportUnit | None = None,
        sample: str | None = None,
    ) -> AnswerT:
        """Without an answer, mark row as pending and return placeholder.

        A pending row is never imported. Reading continues only to find its other questions.
        """
        status = QuestionStatus.REQUIRED if answer is None else QuestionStatus.ANSWERED
        self.record_question(row, kind, status, subject=subject, unit=unit, sample=sample)
        return placeholder if answer is None else answer

    def confirm_inference(
        self,
        row: Row,
        kind: QuestionKind,
        answer: FormatT | None,
        *,
        inferred: FormatT | None,
        placeholder: FormatT,
        sample: str,
    ) -> FormatT:
        """Like require_answer, but inferred makes the question optional."""
        if answer is None and inferred is not None:
            self.record_question(
                row, kind, QuestionStatus.OPTIONAL, sample=sample, inferred_answer=inferred
            )
            return inferred
        return self.require_answer(row, kind, answer, placeholder=placeholder, sample=sample)

    def is_pending(self, row: Row) -> bool:
        return row.key in self.pending_row_keys

    def list_questions(self) -> list[ImportQuestion]:
        kinds = list(QuestionKind)
        return sorted(self.questions.values(), key=lambda question: kinds.index(question.kind))
