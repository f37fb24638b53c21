package synctest

import (
	"encoding/json"
	"net/http"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

// PushConcurrently sends each change as its own request at the same moment, and counts the replies by status.
func (d *Device) PushConcurrently(changes []Change) map[int]int {
	d.t.Helper()
	statuses, start := make([]int, len(changes)), make(chan struct{})
	var requests errgroup.Group
	for index, change := range changes {
		body, err := json.Marshal(BuildPush(NewMutation(d.clock.Now(), change)))
		require.NoError(d.t, err)
		requests.Go(func() error {
			<-start
			response, err := d.TrySend(http.MethodPost, "/sync/push", "application/json", body)
			statuses[index] = response.Status
			return err
		})
	}
	close(start)
	require.NoError(d.t, requests.Wait())
	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}
