package service

// EditFunc derives a record's new fields from its stored ones. It runs while the row is locked,
// so no concurrent change is overwritten. An error cancels the edit.
type EditFunc[Fields any] func(stored Fields) (Fields, error)
