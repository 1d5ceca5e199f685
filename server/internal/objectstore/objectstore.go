// Package objectstore keeps photos and PDFs in a directory that instances may share.
package objectstore

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path"
	"time"

	"github.com/google/uuid"

	"dayward/internal/apierror"
)

const (
	stagingDirectory = "staging"
	writeBufferBytes = 64 << 10
	// maxConcurrentSyncs keeps a burst of uploads from filling the disk's queue. PostgreSQL may share
	// the disk, and it runs commits that notify one at a time, so one slow flush delays every board.
	maxConcurrentSyncs = 2
)

// ErrUnavailable wraps a failure to write the media directory.
var ErrUnavailable = apierror.New(http.StatusServiceUnavailable, "storage_unavailable", "the media directory cannot be written")

// Store addresses files by slash-separated keys. No key can reach outside the directory.
type Store struct {
	root          *os.Root
	syncSemaphore chan struct{}
}

// Open creates directory if necessary and returns its store.
func Open(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_DIRECTORY: %w", err)
	}
	return &Store{root: root, syncSemaphore: make(chan struct{}, maxConcurrentSyncs)}, nil
}

// Close releases the directory.
func (s *Store) Close() error { return s.root.Close() }

// WriteObject streams content to key. The object appears whole and synced to disk, or not at all.
func (s *Store) WriteObject(key string, content io.Reader) error {
	stagingKey := path.Join(stagingDirectory, uuid.NewString())
	err := s.writeStagingFile(stagingKey, content)
	if err == nil {
		err = s.moveObject(stagingKey, key)
	}
	if err == nil {
		return nil
	}
	_ = s.DeleteObject(stagingKey) // err is the cause to report.
	_, isPathError := errors.AsType[*fs.PathError](err)
	_, isLinkError := errors.AsType[*os.LinkError](err)
	if isPathError || isLinkError {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return err
}

// OpenObject opens the object at key for reading.
func (s *Store) OpenObject(key string) (*os.File, error) { return s.root.Open(key) }

// DeleteObject removes the object at key. An absent object is not an error.
func (s *Store) DeleteObject(key string) error {
	if err := s.root.Remove(key); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

// DeleteStagingFiles removes the partly written files that were last modified before cutoff.
func (s *Store) DeleteStagingFiles(cutoff time.Time) error {
	return fs.WalkDir(s.root.FS(), stagingDirectory, func(key string, entry fs.DirEntry, err error) error {
		var info fs.FileInfo
		if err == nil {
			info, err = entry.Info()
		}
		if errors.Is(err, fs.ErrNotExist) {
			return nil // Nothing was staged yet, or the write has just finished.
		}
		if err != nil || info.IsDir() || !info.ModTime().Before(cutoff) {
			return err
		}
		return s.DeleteObject(key)
	})
}

func (s *Store) writeStagingFile(stagingKey string, content io.Reader) error {
	if err := s.root.MkdirAll(stagingDirectory, 0o700); err != nil {
		return err
	}
	file, err := s.root.OpenFile(stagingKey, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	// A multipart reader yields 4 kB at a time. The struct hides file.ReadFrom, to which bufio would
	// pass the copy unbuffered.
	buffered := bufio.NewWriterSize(struct{ io.Writer }{file}, writeBufferBytes)
	_, err = io.Copy(buffered, content)
	return errors.Join(err, buffered.Flush(), s.syncFile(file), file.Close())
}

func (s *Store) moveObject(sourceKey, key string) error {
	if err := s.root.MkdirAll(path.Dir(key), 0o700); err != nil {
		return err
	}
	if err := s.root.Rename(sourceKey, key); err != nil {
		return err
	}
	directory, err := s.root.Open(path.Dir(key))
	if err != nil {
		return err
	}
	return errors.Join(s.syncFile(directory), directory.Close())
}

func (s *Store) syncFile(file *os.File) error {
	s.syncSemaphore <- struct{}{}
	defer func() { <-s.syncSemaphore }()
	return file.Sync()
}
