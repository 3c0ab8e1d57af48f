from collections.abc import Sequence
from itertools import pairwise
from typing import TypeVar

from cropkin.imports.columns import is_catalog_name
from cropkin.imports.options import DateOrder, DecimalSeparator, ImportUnit
from cropkin.imports.rows import Row
from cropkin.imports.schemas import EncodingSample, ImportQuestion, QuestionKind, QuestionStatus
from cropkin.imports.vocabulary import FIELDS_BY_HEADER, normalize_keyword

AnswerT = TypeVar("AnswerT")
FormatT = TypeVar("FormatT", DateOrder, DecimalSeparator)


def has_inner_capital(word: str) -> bool:
    return any(first.islower() and second.isupper() for first, second in pairwise(word))


def is_known_name(word: str) -> bool:
    """The lookups ignore accents, so only its case excludes a garbled "LÈgume"."""
    has_regular_case = word.islower() or word.istitle() or word.isupper()
    return has_regular_case and (
        is_catalog_name(word) or normalize_keyword(word) in FIELDS_BY_HEADER
    )


def is_encoding_answer_required(samples: Sequence[EncodingSample], *, has_options: bool) -> bool:
    """The guess stands when it alone spells a known name.

    When no reading does, a request without options also accepts it if all the others are garbled.
    """
    accepted_samples = [sample for sample in samples if is_known_name(sample.text)]
    if not accepted_samples and not has_options:
        accepted_samples = [sample for sample in samples if not has_inner_capital(sample.text)]
    is_guess_accepted = len(accepted_samples) == 1 and accepted_samples[0].is_used
    return bool(samples) and not is_guess_accepted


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
