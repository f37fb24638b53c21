<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{.Title}}</title>
    <style>
      :root {
        color-scheme: light dark;
        font-family: system-ui, sans-serif;
      }
      main {
        max-width: 22rem;
        margin: 22vh auto 0;
        padding: 0 1rem;
        line-height: 1.5;
        text-align: center;
      }
      a {
        display: block;
        margin-top: 2rem;
        padding: 0.9rem;
        border-radius: 0.75rem;
        background: #1b3a9c;
        color: #fff;
        font-weight: 600;
        text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>{{.Title}}</h1>
      <p>{{.PagePrompt}}</p>
      <a href="toran://sign-in?token={{.Token}}">{{.PageButton}}</a>
    </main>
  </body>
</html>
