package spreadsheet

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"io"
	"strings"
)

// maxUncompressedBytes limits the parts that are read from one archive.
const maxUncompressedBytes = 200 << 20

// archive is the zip container of an XLSX file.
type archive struct {
	files          map[string]*zip.File // by path in lower case, since part names are case-insensitive
	remainingBytes uint64
}

func newArchive(reader *zip.Reader) archive {
	files := make(map[string]*zip.File, len(reader.File))
	for _, file := range reader.File {
		files[strings.ToLower(strings.ReplaceAll(file.Name, `\`, "/"))] = file
	}
	return archive{files: files, remainingBytes: maxUncompressedBytes}
}

// readPart passes one part to read. archive/zip fails on a part that exceeds its declared size.
func (a *archive) readPart(path string, read func(part io.Reader) error) error {
	file, exists := a.files[strings.ToLower(path)]
	if !exists {
		return errCorrupt
	}
	if file.UncompressedSize64 > a.remainingBytes {
		return &Error{Cause: CauseContentTooLarge}
	}
	a.remainingBytes -= file.UncompressedSize64
	part, err := file.Open()
	if err != nil {
		return err
	}
	return errors.Join(read(part), part.Close())
}

func (a *archive) decodePart(path string, target any) error {
	return a.readPart(path, func(part io.Reader) error { return xml.NewDecoder(part).Decode(target) })
}

// streamElements streams a part. handleElement can consume the element's content from decoder.
func (a *archive) streamElements(path string, handleElement func(decoder *xml.Decoder, element xml.StartElement) error) error {
	return a.readPart(path, func(part io.Reader) error {
		for decoder := xml.NewDecoder(part); ; {
			token, err := decoder.Token()
			if errors.Is(err, io.EOF) {
				return nil
			}
			if element, isStart := token.(xml.StartElement); isStart {
				err = handleElement(decoder, element)
			}
			if err != nil {
				return err
			}
		}
	})
}
