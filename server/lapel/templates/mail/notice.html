{% extends "mail/base.html" %}
{% block content %}
<p style="white-space: pre-line;">{{ body }}</p>
{% endblock %}
