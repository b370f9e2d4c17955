{% extends "company_page.html" %}
{% from "components.html" import outcome %}

{% block quote_content %}
{% call outcome("neutral", "refresh") %}
<h1>Devis remplacé</h1>
<p>Le devis <strong>{{ quote.number }}</strong> n’est plus valable&nbsp;: demandez sa nouvelle version à {{ company.name }}.</p>
{% endcall %}
{% endblock %}
