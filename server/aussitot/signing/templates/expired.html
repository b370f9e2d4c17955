{% extends "company_page.html" %}
{% from "components.html" import outcome %}

{% block quote_content %}
{% call outcome("warning", "clock") %}
<h1>Devis expiré, contactez l'artisan</h1>
<p>Le devis <strong>{{ quote.number }}</strong> était valable jusqu’au {{ quote.valid_until|date }}.</p>
{% endcall %}
{% endblock %}
