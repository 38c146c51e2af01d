package apitest

import (
	"net/http"
	"slices"
	"time"

	"github.com/stretchr/testify/require"

	"lashfolio/server/internal/openapi"
)

// Device is a Client with a session.
type Device struct {
	Client
	User         openapi.User
	RefreshToken string
}

// Page is a decoded response to a pull.
type Page struct {
	Clients       []Object
	LashSets      []Object
	Photos        []Object
	FormPhotos    []Object
	PatchTests    []Object
	SavedMaps     []Object
	User          openapi.User
	Cursor        string
	HasMore       bool
	IsHistoryLost bool
}

// Records returns the page's records of all entities.
func (p Page) Records() []Object {
	return slices.Concat(p.Clients, p.LashSets, p.Photos, p.FormPhotos, p.PatchTests, p.SavedMaps)
}

// SignIn starts a session as <subject>@example.com. Devices with the same subject share an account.
func (c *Client) SignIn(subject string) *Device {
	c.tb.Helper()
	var response openapi.SignInResponse
	idToken := "dev:" + subject + ":" + subject + "@example.com"
	c.SendRequest(http.MethodPost, "/auth/google", Object{"idToken": idToken}).Decode(&response)

	device := &Device{Client: *c, User: response.User, RefreshToken: response.RefreshToken}
	device.SessionToken = response.SessionToken
	return device
}

// SendRefresh sends the device's refresh token, and returns the response.
func (d *Device) SendRefresh() Response {
	d.tb.Helper()
	return d.SendRequest(http.MethodPost, "/auth/refresh", Object{"accountId": d.User.AccountID, "refreshToken": d.RefreshToken})
}

// RefreshSession replaces the device's session token.
func (d *Device) RefreshSession() {
	d.tb.Helper()
	var response openapi.RefreshResponse
	d.SendRefresh().Decode(&response)
	d.SessionToken = response.SessionToken
}

// NewPushRequest builds the request that pushes changes.
func (d *Device) NewPushRequest(changes ...Change) *http.Request {
	d.tb.Helper()
	return d.NewRequest(http.MethodPost, "/sync", Object{"changes": changes})
}

// StartPush pushes changes in the background. The returned function waits for their results, and like the app
// repeats a push that the server refused because of the account's other pushes.
func (d *Device) StartPush(changes ...Change) (waitForResults func() []openapi.ChangeResult) {
	d.tb.Helper()
	waitForResponse := d.StartRequest(d.NewPushRequest(changes...))
	return func() []openapi.ChangeResult {
		d.tb.Helper()
		response, err := waitForResponse()
		for deadline := time.Now().Add(Timeout); response.StatusCode == http.StatusTooManyRequests && time.Now().Before(deadline); {
			response, err = d.TryRequest(d.NewPushRequest(changes...))
		}
		require.NoError(d.tb, err)
		var body openapi.PushResponse
		response.Decode(&body)
		require.Len(d.tb, body.Results, len(changes))
		return body.Results
	}
}

// PushChanges pushes changes in one request, and returns their results.
func (d *Device) PushChanges(changes ...Change) []openapi.ChangeResult {
	d.tb.Helper()
	return d.StartPush(changes...)()
}

// ApplyChanges pushes changes, and fails the test if one is rejected.
func (d *Device) ApplyChanges(changes ...Change) {
	d.tb.Helper()
	for _, result := range d.PushChanges(changes...) {
		require.Equalf(d.tb, openapi.ChangeResultStatusApplied, result.Status, "error: %+v", result.Error)
	}
}

// CreateRecord applies change, and returns the id of its record.
func (d *Device) CreateRecord(change Change) string {
	d.tb.Helper()
	d.ApplyChanges(change)
	return change.EntityID
}

// PullPage returns the page after cursor, or the first page if cursor is empty.
func (d *Device) PullPage(cursor string) Page {
	d.tb.Helper()
	path := "/sync"
	if cursor != "" {
		path += "?since=" + cursor
	}
	var page Page
	d.SendRequest(http.MethodGet, path, nil).Decode(&page)
	return page
}

// PullRecords pulls every page, and returns the account's records and tombstones by id.
func (d *Device) PullRecords() map[string]Object {
	d.tb.Helper()
	recordsByID := map[string]Object{}
	for page := (Page{HasMore: true}); page.HasMore; {
		page = d.PullPage(page.Cursor)
		for _, record := range page.Records() {
			recordsByID[record["id"].(string)] = record
		}
	}
	return recordsByID
}
