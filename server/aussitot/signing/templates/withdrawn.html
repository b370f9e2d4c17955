{% extends "company_page.html" %}
{% from "components.html" import outcome %}

{% block quote_content %}
{% call outcome("neutral", "undo") %}
<h1>Rétractation enregistrée</h1>
<p>Votre rétractation du devis <strong>{{ quote.number }}</strong> a été reçue le {{ quote.withdrawn_at|date_time }}.</p>
<a class="button primary" href="{{ token }}/withdrawal-receipt" target="_blank">Ouvrir l’accusé de réception</a>
{% endcall %}
{% endblock %}
