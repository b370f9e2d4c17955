"""The scale on which readings of a transcript are compared. The usual reading costs 0, and the lowest sum wins."""

NEGLIGIBLE = 0.1
SLIGHT = 0.25
SMALL = 0.5
UNUSUAL = 1.0
UNLIKELY = 2.0
DOUBTFUL = 3.0
"""A reading that costs this much is chosen only for lack of a better one, so its line is flagged."""
IMPLAUSIBLE = 4.0

EXACT_LIBRARY_MATCH = -0.6
"""The only negative cost of a segment, and so the lower bound that prunes the search."""
MISSING_PRICE = 2.5
MISSING_QUANTITY = 3.5
MISSING_LIBRARY_QUANTITY = 1.5
MISSING_LABOUR_DESCRIPTION = 2.4
MISSING_DESCRIPTION = 7.0
ITEM_AFTER_PRICE = 2.5
SIZE_AS_QUANTITY = 2.5
ORPHAN_MARKER = 1.5
UNUSED_NUMBER = 5.0
UNUSED_PRICE = 9.0

DECISIVE_MARGIN = 0.45
"""Two readings whose costs differ by less than this make a line ambiguous."""
