{% extends "company_page.html" %}
{% from "components.html" import outcome %}

{% block quote_content %}
{% call outcome("neutral", "x") %}
<h1>Devis refusé</h1>
<p>Votre réponse au devis <strong>{{ quote.number }}</strong> a été transmise à {{ company.name }}.</p>
{% endcall %}
{% endblock %}
