package httpapi

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	// maxUploadMemoryBytes bounds the total size of the multipart bodies that handlers process at once.
	// A body above it is processed alone.
	maxUploadMemoryBytes = 4 << 20
	// minUploadMemoryBytes is the least that a body counts as, which covers its decoded values.
	minUploadMemoryBytes = 256 << 10
	uploadBufferBytes    = 8 << 10
)

type arrivalTimeKey struct{}

// spoolUpload receives a whole multipart body before limitUploadMemory admits it, so that a slow link
// delays nobody else.
func (h *handler) spoolUpload(c *gin.Context) {
	if !h.contract.hasMultipartBody(c) {
		return
	}
	body := &spool{}
	defer func() {
		if err := body.Close(); err != nil {
			h.logger.ErrorContext(c.Request.Context(), "temporary file was not removed", "error", err)
		}
	}()
	byteCount, err := io.CopyBuffer(body, c.Request.Body, make([]byte, uploadBufferBytes))
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		h.abortWithError(c, err)
		return
	}
	if err != nil {
		h.abortWithRequestError(c, err)
		return
	}
	c.Request.Body, c.Request.ContentLength = io.NopCloser(body.newReader()), byteCount
	c.Next()
}

// limitUploadMemory queues multipart requests in order of arrival. It releases a request's share
// before the response is sent.
func (h *handler) limitUploadMemory(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		if h.contract.hasMultipartBody(c) {
			byteCount := min(max(c.Request.ContentLength, minUploadMemoryBytes), maxUploadMemoryBytes)
			if err := h.uploadMemory.Acquire(c.Request.Context(), byteCount); err != nil {
				return nil, err
			}
			defer h.uploadMemory.Release(byteCount)
		}
		return next(c, request)
	}
}

// recordArrivalTime runs first, so that neither a queue nor a slow upload counts as clock skew.
func (h *handler) recordArrivalTime(c *gin.Context) {
	c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), arrivalTimeKey{}, h.service.GetCurrentTime()))
}

func getArrivalTime(ctx context.Context) time.Time {
	return ctx.Value(arrivalTimeKey{}).(time.Time)
}
