// Package clocktest provides a clock that tests control.
package clocktest

import (
	"sync"
	"time"
)

// Fake is a clock that moves only when told to. It is safe for concurrent use.
type Fake struct {
	mutex sync.Mutex
	now   time.Time
}

// New returns a Fake that reads now.
func New(now time.Time) *Fake {
	return &Fake{now: now.UTC()}
}

// Now returns the time that was last set.
func (f *Fake) Now() time.Time {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.now
}

// Set moves the clock to now.
func (f *Fake) Set(now time.Time) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.now = now.UTC()
}

// Advance moves the clock forward by duration.
func (f *Fake) Advance(duration time.Duration) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.now = f.now.Add(duration)
}
