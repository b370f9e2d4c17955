<!doctype html>
<html lang="fr">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="format-detection" content="telephone=no">
  <meta name="theme-color" content="#2563EB">
  <title>{% block title %}{% endblock %}</title>
  {# Addresses are relative to /sign/{token}, so the server can be published under a path prefix. #}
  <link rel="icon" href="../static/favicon.svg">
  <link rel="stylesheet" href="../static/page.css">
  <link rel="stylesheet" href="../static/forms.css">
  <script type="module" src="../static/page.js"></script>
</head>
<body>
  <header class="band">{% block band %}{% endblock %}</header>
  <main class="column">{% block content %}{% endblock %}</main>
  <footer class="column caption">Devis établi avec Aussitôt</footer>
</body>
</html>
