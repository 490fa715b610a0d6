package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"os"
)

const maxSpoolMemoryBytes = 64 << 10

// spool keeps up to maxSpoolMemoryBytes of a body in memory, and the rest in a temporary file.
// The zero value is empty.
type spool struct {
	head          []byte
	file          *os.File
	fileByteCount int64
}

func (s *spool) Write(content []byte) (byteCount int, err error) {
	if s.file == nil {
		if len(s.head)+len(content) <= maxSpoolMemoryBytes {
			s.head = append(s.head, content...)
			return len(content), nil
		}
		if s.file, err = os.CreateTemp("", "tallyroute-body-"); err != nil {
			return 0, fmt.Errorf("create a file in TMPDIR: %w", err)
		}
	}
	byteCount, err = s.file.Write(content)
	s.fileByteCount += int64(byteCount)
	return byteCount, err
}

// newReader reads everything that was written.
func (s *spool) newReader() io.Reader {
	if s.file == nil {
		return bytes.NewReader(s.head)
	}
	return io.MultiReader(bytes.NewReader(s.head), io.NewSectionReader(s.file, 0, s.fileByteCount))
}

// Close removes the temporary file.
func (s *spool) Close() error {
	if s.file == nil {
		return nil
	}
	return errors.Join(s.file.Close(), os.Remove(s.file.Name()))
}
