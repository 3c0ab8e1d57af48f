"""Recognizes the rows that an earlier import has already added."""

from collections import Counter
from collections.abc import Iterable, Sequence

from cropkin.imports.fingerprints import Fingerprints
from cropkin.imports.models import Import


class RepeatFilter:
    def __init__(self, imports: Sequence[Import], file_rows: Iterable[Fingerprints]) -> None:
        """A file that holds every row of a partial import corrects it, whatever the defaults."""
        self.source_counts: Counter[int] = Counter()
        self.resolved_counts: Counter[int] = Counter()
        file_counts = Counter(row.source for row in file_rows)
        for earlier_import in imports:
            counts = Counter(earlier_import.source_fingerprints)
            if counts and all(count <= file_counts[key] for key, count in counts.items()):
                self.source_counts.update(counts)
            else:
                self.resolved_counts.update(earlier_import.row_fingerprints)

    def consume_match(self, row: Fingerprints) -> bool:
        """One earlier row matches one row of the file, so further identical rows are kept."""
        for counts, key in [(self.source_counts, row.source), (self.resolved_counts, row.resolved)]:
            if counts.get(key):
                counts[key] -= 1
                return True
        return False
