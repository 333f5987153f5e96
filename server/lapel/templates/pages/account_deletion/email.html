{% extends "pages/account_deletion/base.html" %}
{% block action %}/delete-account{% endblock %}
{% block fields %}
  <label>
    Your account’s email
    <input type="email" name="email" value="{{ email }}" autocomplete="email" required{{ " autofocus" if error_message is defined else "" }}>
  </label>
  <button class="button">Email me a code</button>
  <p class="secondary centered">Nothing is deleted until you enter the code.</p>
{% endblock %}
