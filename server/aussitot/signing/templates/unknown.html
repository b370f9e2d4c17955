{% extends "base.html" %}
{% from "components.html" import outcome %}

{% block title %}Lien introuvable{% endblock %}

{% block band %}<p class="column company">Aussitôt</p>{% endblock %}

{% block content %}
{% call outcome("neutral", "search") %}
<h1>Lien introuvable</h1>
<p>Vérifiez que le lien est complet, ou demandez à votre artisan de vous le renvoyer.</p>
{% endcall %}
{% endblock %}
