<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#0e1f5b" />
    <title>{{.Title}}</title>
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 90vh;
        margin: 0;
        background: #0e1f5b;
        color: #c5d0f5;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        max-width: 22rem;
        padding: 1.5rem;
      }
      h1 {
        margin: 1rem 0 0.5rem;
        color: #fff;
        font-size: 1.5rem;
      }
      p {
        margin: 0;
      }
      a {
        display: block;
        margin: 2rem 0 1.5rem;
        padding: 0.875rem;
        border-radius: 0.75rem;
        background: #f7b51e;
        color: #0e1f5b;
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="132" height="120" viewBox="-72 -64 144 130" aria-hidden="true">
        <path
          fill="#3e9b5f"
          d="M-64-51q-10 15 0 34q10-19 0-34M0-51q-10 15 0 34q10-19 0-34M64-51q-10 15 0 34q10-19 0-34"
        />
        <g fill="none" stroke-width="11.3" stroke-linecap="round">
          <path stroke="#f28a1b" d="M-55-49h0M-37-41h0M-27-41h0M-9-49h0" />
          <path stroke="#f28a1b" d="M55-49h0M37-41h0M27-41h0M9-49h0" />
          <path stroke="#f7b51e" d="M-64-55h0M-46-44h0M-18-44h0M0-55h0M18-44h0M46-44h0M64-55h0" />
        </g>
        <path
          fill="#fff"
          d="M-42 62V28C-42 4-14 2 0-12C14 2 42 4 42 28V62H26V30C26 16 10 16 0 8C-10 16-26 16-26 30V62Z"
        />
      </svg>
      <h1>{{.Title}}</h1>
      <p>{{.PagePrompt}}</p>
      <a href="toran://sign-in?token={{.Token}}">{{.PageButton}}</a>
    </main>
  </body>
</html>
