<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="only light">
  <meta name="theme-color" content="{{ '#374151' if is_cancelled | default(false) else '#064E3B' }}">
  {# Safari would turn sort codes and account numbers into phone links. #}
  <meta name="format-detection" content="telephone=no">
  <title>{{ title }} · Stump Up</title>
  <meta property="og:site_name" content="Stump Up">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ title }}">
  <meta property="og:description" content="{{ description | default('Match fees, without the chasing.') }}">
  <meta property="og:image" content="{{ public_base_url }}/static/link-preview.png">
  <meta name="twitter:card" content="summary_large_image">
  <link rel="icon" href="/static/logo.svg">
  <link rel="stylesheet" href="/static/theme.css">
  <link rel="stylesheet" href="/static/layout.css">
  <link rel="stylesheet" href="/static/cards.css">
  <link rel="stylesheet" href="/static/controls.css">
  <script type="module" src="/static/copy.js"></script>
</head>
<body>
  <header class="header{{ ' header-cancelled' if is_cancelled | default(false) }}">
    <div class="container" data-sport="{{ squad.sport if squad is defined }}">
      <p class="brand"><img src="/static/logo.svg" alt="" width="26" height="26">Stump Up</p>
      {% block header %}
      <p class="tagline">Match fees,<br>without the chasing.</p>
      {% endblock %}
    </div>
  </header>
  <main class="container">
    {% block content required %}{% endblock %}
    <p class="toast" role="status"></p>
  </main>
  <footer class="caption">Stump Up never handles your money.</footer>
</body>
</html>
