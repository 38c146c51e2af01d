// Package pages renders the public web pages that the app and its store listings link to.
package pages

import (
	"bytes"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/http"
	"time"
)

//go:embed templates
var templateFiles embed.FS

//go:embed fonts/Fraunces-SemiBold.ttf
var headingFont []byte

// The pages load nothing: their styles, font and logo are inline.
const contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; font-src data:; frame-ancestors 'none'"

// Config holds the address at which the operator of this server answers users.
type Config struct {
	SupportEmail string `env:"SUPPORT_EMAIL,notEmpty"`
}

type page struct {
	Path     string
	Title    string
	LinkText string
}

var publicPages = []page{
	{Path: "/privacy", Title: "Privacy policy", LinkText: "Privacy"},
	{Path: "/terms", Title: "Terms of use", LinkText: "Terms"},
	{Path: "/delete-account", Title: "Delete your account", LinkText: "Deletion"},
}

// BuildHandlers renders each page once, and returns the handlers by path.
func BuildHandlers(config Config) (map[string]http.Handler, error) {
	handlers := make(map[string]http.Handler, len(publicPages))
	for _, currentPage := range publicPages {
		html, err := renderPage(currentPage, config)
		if err != nil {
			return nil, fmt.Errorf("render page %s: %w", currentPage.Path, err)
		}
		handlers[currentPage.Path] = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			writer.Header().Set("Content-Type", "text/html; charset=utf-8")
			writer.Header().Set("Content-Security-Policy", contentSecurityPolicy)
			http.ServeContent(writer, request, "", time.Time{}, bytes.NewReader(html))
		})
	}
	return handlers, nil
}

func renderPage(currentPage page, config Config) ([]byte, error) {
	layout, err := template.ParseFS(templateFiles,
		"templates/layout.html", "templates/styles.css", "templates/logo.svg", "templates"+currentPage.Path+".html")
	if err != nil {
		return nil, err
	}
	var html bytes.Buffer
	err = layout.Execute(&html, map[string]any{
		"Current":        currentPage,
		"Pages":          publicPages,
		"SupportEmail":   config.SupportEmail,
		"HeadingFontURL": template.URL("data:font/ttf;base64," + base64.StdEncoding.EncodeToString(headingFont)),
	})
	return html.Bytes(), err
}
