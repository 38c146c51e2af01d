<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Current.Title}} · Lashfolio</title>
    <style>
      {{template "styles.css" .}}
    </style>
  </head>
  <body>
    <header>
      <p class="brand">{{template "logo.svg"}} Lashfolio</p>
      <nav aria-label="Pages">
        {{range .Pages}}
        <a href="{{.Path}}" aria-current="{{if eq .Path $.Current.Path}}page{{else}}false{{end}}">{{.LinkText}}</a>
        {{end}}
      </nav>
    </header>
    <main>
      <h1>{{.Current.Title}}</h1>
      {{template "content" .}}
    </main>
    <footer>Questions? Write to <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>.</footer>
  </body>
</html>
