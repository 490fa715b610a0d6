package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"os"
)

const maxSpoolMemoryBytes = 64 << 10

// spool keeps a body in memory, and moves it to a temporary file once it exceeds maxSpoolMemoryBytes.
// The zero value is empty.
type spool struct {
	memory    []byte
	file      *os.File
	byteCount int64
}

// CheckTemporaryDirectory fails when large bodies could not be written to TMPDIR.
func CheckTemporaryDirectory() error {
	probe := &spool{}
	return errors.Join(probe.moveToFile(), probe.Close())
}

func (s *spool) Write(content []byte) (int, error) {
	s.byteCount += int64(len(content))
	if s.byteCount <= maxSpoolMemoryBytes {
		s.memory = append(s.memory, content...)
		return len(content), nil
	}
	if s.file == nil {
		if err := s.moveToFile(); err != nil {
			return 0, err
		}
	}
	return s.file.Write(content)
}

func (s *spool) moveToFile() (err error) {
	if s.file, err = os.CreateTemp("", "tallyroute-body-"); err != nil {
		return fmt.Errorf("create a file in TMPDIR: %w", err)
	}
	_, err = s.file.Write(s.memory)
	s.memory = nil
	return err
}

// newReader reads everything that was written.
func (s *spool) newReader() io.Reader {
	if s.file == nil {
		return bytes.NewReader(s.memory)
	}
	return io.NewSectionReader(s.file, 0, s.byteCount)
}

// Close removes the temporary file.
func (s *spool) Close() error {
	if s.file == nil {
		return nil
	}
	return errors.Join(s.file.Close(), os.Remove(s.file.Name()))
}
