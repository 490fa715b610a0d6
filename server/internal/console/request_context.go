package console

import "time"

// These methods implement context.Context without the embedded gin.Context. Gin reuses that for
// the next request, while database/sql can still read a context after its query has returned.

func (r *request) Deadline() (time.Time, bool) { return r.ctx.Deadline() }

func (r *request) Done() <-chan struct{} { return r.ctx.Done() }

func (r *request) Err() error { return r.ctx.Err() }

func (r *request) Value(key any) any { return r.ctx.Value(key) }
